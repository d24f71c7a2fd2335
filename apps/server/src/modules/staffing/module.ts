import type { Module } from '#platform/module';

export const staffing: Module = {};
