import type { Module } from '#platform/module';

export const appointments: Module = {};
