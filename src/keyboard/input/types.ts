import type { Settings } from '../../settings/settings';
import type { InputTraits } from '../host';

/** What the user asked for, after touches, shift and key pages have been resolved. */
export type InputAction = Readonly<
  | { kind: 'typeCharacter'; character: string }
  | { kind: 'pressSpace' }
  | { kind: 'pressReturn' }
  | { kind: 'pressBackspace'; isRepeat: boolean }
  | { kind: 'toggleEnglishMode' }
  /** Positive `characterCount` moves the caret forward. */
  | { kind: 'moveCaret'; characterCount: number }
  /** Leaves the Latin text in the field: the globe key or the dismiss key was touched. */
  | { kind: 'endComposition' }
  | { kind: 'selectRawText' }
  | { kind: 'selectCandidate'; index: number }
  | { kind: 'selectSuggestion'; index: number }
  | { kind: 'toggleGrid' }
  | { kind: 'selectGridCandidate'; index: number }
  | { kind: 'openSegmentEditor'; index: number }
  | { kind: 'selectSegment'; index: number }
  | { kind: 'selectSegmentOption'; index: number }
  | { kind: 'confirmSegmentEditor' }
  | { kind: 'cancelSegmentEditor' }
  | { kind: 'pressLimitBanner' }
>;

type GlossedText = Readonly<{ text: string; gloss: string | null }>;

export type InputPanel = Readonly<
  | { kind: 'grid'; candidates: readonly (GlossedText & Readonly<{ words: readonly string[] }>)[] }
  | {
      kind: 'segmentEditor';
      segments: readonly Readonly<{ roman: string; thai: string }>[];
      selectedSegmentIndex: number;
      /** `roman` differs from the selected segment's when the option moves its boundary. */
      options: readonly (GlossedText & Readonly<{ roman: string; isSelected: boolean }>)[];
      /** The text that confirming would commit. */
      resultText: string;
    }
>;

/** What the view shows of an input session. A field keeps its identity while it is unchanged. */
export type InputSnapshot = Readonly<{
  settings: Settings;
  traits: InputTraits;
  /** `english` is the EN key; `plainLatin` is forced by the field or by a lexicon failure. */
  mode: 'thai' | 'english' | 'plainLatin';
  /** The composing buffer; empty when idle. */
  rawText: string;
  candidates: readonly string[];
  /** The words of each candidate, so that a long one can be shortened between words. */
  candidateWords: readonly (readonly string[])[];
  /** False when Space would commit `rawText` instead, as it does at the daily limit. */
  spaceCommitsFirstCandidate: boolean;
  /** Next-word suggestions; empty while composing. */
  suggestions: readonly string[];
  panel: InputPanel | null;
  banner: 'limitReached' | 'openAppManually' | null;
  notice: 'fullAccess' | 'dictionaryUnavailable' | null;
}>;

/** Composition, commits, learning and counting. One instance lasts as long as the process. */
export type InputSession = Readonly<{
  /** Reads settings, entitlement, deletions and the field's traits. */
  handleAppearance(): void;
  handleDisappearance(): void;
  /** The host's `textDidChange`, whoever caused it. */
  handleTextChange(): void;
  handleAction(action: InputAction): void;
  getSnapshot(): InputSnapshot;
}>;
