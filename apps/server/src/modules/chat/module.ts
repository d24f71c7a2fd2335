import type { Module } from '#platform/module';

export const chat: Module = {};
