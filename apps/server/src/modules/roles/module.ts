import type { Module } from '#platform/module';

export const roles: Module = {};
