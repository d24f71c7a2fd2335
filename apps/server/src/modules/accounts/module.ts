import type { Module } from '#platform/module';

export const accounts: Module = {};
