/* tslint:disable */
/* eslint-disable */
export const memory: WebAssembly.Memory;
export const __wbg_contracthost_free: (a: number, b: number) => void;
export const contracthost_applyOperation: (a: number, b: any, c: number, d: number) => [number, number, number, number];
export const contracthost_computeNonRefundableFee: (a: number, b: number, c: number, d: number) => [bigint, number, number];
export const contracthost_new: (a: any) => [number, number, number];
export const contracthost_simulateOperation: (a: number, b: any, c: number, d: number) => [number, number, number, number];
export const __wbindgen_malloc: (a: number, b: number) => number;
export const __wbindgen_realloc: (a: number, b: number, c: number, d: number) => number;
export const __wbindgen_free: (a: number, b: number, c: number) => void;
export const __wbindgen_externrefs: WebAssembly.Table;
export const __externref_table_dealloc: (a: number) => void;
export const __wbindgen_start: () => void;
