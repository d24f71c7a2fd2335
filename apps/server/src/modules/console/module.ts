import type { Module } from '#platform/module';

export const coordinatorConsole: Module = {};
