import type { Module } from '#platform/module';

export const postcodes: Module = {};
