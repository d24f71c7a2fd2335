import type { Module } from '#platform/module';

export const payDetails: Module = {};
