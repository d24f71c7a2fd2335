import type { Module } from '#platform/module';

export const invoices: Module = {};
