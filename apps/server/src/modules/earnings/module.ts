import type { Module } from '#platform/module';

export const earnings: Module = {};
