import type { Module } from '#platform/module';

export const providers: Module = {};
