import type { Module } from '#platform/module';

export const placements: Module = {};
