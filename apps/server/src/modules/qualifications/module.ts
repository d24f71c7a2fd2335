import type { Module } from '#platform/module';

export const qualifications: Module = {};
