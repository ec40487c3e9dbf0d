/* tslint:disable */
/* eslint-disable */

export class ContractHost {
    free(): void;
    [Symbol.dispose](): void;
    /**
     * Executes an operation within its declared resources, and returns the entries to write.
     */
    applyOperation(reader: { readEntry(key: string): string | undefined }, json: string): string;
    /**
     * Returns the part of the resource fee that is charged as declared, in stroops.
     */
    computeNonRefundableFee(transaction_data: string, envelope_size: number): bigint;
    /**
     * Reads the fee rates and limits from the ledger's configuration entries.
     */
    constructor(reader: { readEntry(key: string): string | undefined });
    /**
     * Estimates an operation's footprint, authorization, resources and fee.
     */
    simulateOperation(reader: { readEntry(key: string): string | undefined }, json: string): string;
}
