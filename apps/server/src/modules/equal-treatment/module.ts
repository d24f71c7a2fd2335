import type { Module } from '#platform/module';

export const equalTreatment: Module = {};
