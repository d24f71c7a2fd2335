import type { Module } from '#platform/module';

export const workers: Module = {};
