/**
 * The calls between Swift and the keyboard script. Only primitives and the lexicon's buffer cross
 * the boundary; structured values cross as JSON. A Swift error arrives as a thrown `Error`.
 */
import type { Clock } from '../../storage/services';
import type { TextDocumentProxy } from '../host';
import type { StorageFunctions } from './storageFunctions';

/** Implemented in HostFunctions.swift. */
export type HostFunctions = StorageFunctions &
  Clock &
  Omit<TextDocumentProxy, 'getInputTraits'> &
  Readonly<{
    /** Returns `InputTraits` as JSON. */
    getInputTraits(): string;

    /** `updateJson` is a `ViewUpdate`. */
    renderView(updateJson: string): void;
    playHaptic(): void;
    /** Swift answers with `handleOpenUrlResult`. */
    openUrl(requestId: number, url: string): void;
    hasFullAccess(): boolean;
    dismissKeyboard(): void;
    /** Swift answers with `handleTimer`. */
    startTimer(timerId: number, delayMs: number): void;
    cancelTimer(timerId: number): void;
    createUuid(): string;

    readPrivateFile(fileName: string): string | null;
    writePrivateFile(fileName: string, contents: string, excludeFromBackup: boolean): void;
    loadLexicon(): ArrayBuffer;
  }>;

/** Called by Swift, never while another of them is running. */
export type ScriptFunctions = Readonly<{
  /** `eventJson` is a `KeyboardEvent`. */
  handleEvent(eventJson: string): void;
  handleTimer(timerId: number): void;
  handleOpenUrlResult(requestId: number, didOpen: boolean): void;
}>;

/** The value of `pimdaiKeyboard`, the one global that the script defines. */
export type KeyboardScript = Readonly<{
  startKeyboard(functions: HostFunctions): ScriptFunctions;
}>;
