import type { Module } from '#platform/module';

export const notices: Module = {};
