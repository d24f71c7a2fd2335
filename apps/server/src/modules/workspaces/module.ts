import type { Module } from '#platform/module';

export const workspaces: Module = {};
