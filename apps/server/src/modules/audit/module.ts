import type { Module } from '#platform/module';

export const audit: Module = {};
