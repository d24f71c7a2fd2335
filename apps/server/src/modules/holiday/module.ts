import type { Module } from '#platform/module';

export const holiday: Module = {};
