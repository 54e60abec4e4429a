/**
 * Everything that a renderer draws, as plain JSON without nulls. Lengths are in points, and frames
 * are relative to the keyboard's top-left corner unless stated otherwise. Keys, candidates, the
 * banner and every other element are tiles, so a renderer needs one view class for all of them.
 */
import type { InputAction } from '../input/types';

export type Frame = Readonly<{ x: number; y: number; width: number; height: number }>;

/** An SF Symbols name. */
export type IconName =
  | 'capslock'
  | 'capslock.fill'
  | 'checkmark'
  | 'chevron.down'
  | 'chevron.right'
  | 'chevron.up'
  | 'delete.left'
  | 'globe'
  | 'info.circle'
  | 'keyboard.chevron.compact.down'
  | 'shift'
  | 'shift.fill';

export type TileStyleName =
  | 'characterKey'
  | 'spaceKey'
  | 'modifierKey'
  | 'highlightedKey'
  | 'keyPreview'
  | 'rawText'
  | 'candidate'
  | 'highlightedCandidate'
  | 'gridToggle'
  | 'banner'
  | 'notice'
  | 'segment'
  | 'selectedSegment'
  | 'option'
  | 'selectedOption'
  | 'confirmButton';

/**
 * A rounded rectangle with centred content: the label above the caption, and the icon beside them.
 * Colours are `#RRGGBB` or `#RRGGBBAA`.
 */
export type TileStyle = Readonly<{
  fillColor: string;
  pressedFillColor: string;
  cornerRadius: number;
  borderColor: string;
  borderWidth: number;
  /** With a `shadowRadius` of 0, the shadow is the tile's raised lower edge. */
  shadowColor: string;
  shadowOffsetY: number;
  shadowRadius: number;
  /** A pressed tile moves down by this distance, and its shadow stays in place. */
  pressedOffsetY: number;
  /** A line 1 pt wide, centred on the trailing edge. A height of 0 means none. */
  dividerColor: string;
  dividerHeight: number;
  paddingX: number;
  /** Of the label and the icon. */
  textColor: string;
  fontSize: number;
  fontWeight: 'regular' | 'medium' | 'semibold';
  /** One line is centred and shrinks to fit; several lines are left-aligned. */
  maxLineCount: number;
  captionColor: string;
  captionFontSize: number;
  /** The symbol's point size. */
  iconSize: number;
  iconPlacement: 'leading' | 'trailing';
  iconSpacing: number;
}>;

/** An action whose only fields are `kind` and, for some kinds, `index`. */
export type TileAction = Exclude<
  InputAction,
  { kind: 'typeCharacter' | 'pressBackspace' | 'moveCaret' }
>;

export type Tile = Readonly<{
  /** A key of `KeyboardTheme.tileStyles`. */
  styleName: TileStyleName;
  label?: string;
  caption?: string;
  icon?: IconName;
  accessibilityLabel: string;
  /** VoiceOver's selected trait. Absent means false. */
  isSelected?: boolean;
  /** Sent back in a `performAction` event on a tap. Absent on keys and on static text. */
  action?: TileAction;
  /** Sent back on a long press, and by a VoiceOver custom action named `longPressLabel`. */
  longPressAction?: TileAction;
}>;

export type FramedTile = Readonly<{ frame: Frame; tile: Tile }>;

export type KeyboardTheme = Readonly<{
  backgroundColor: string;
  /** True when the extension leaves the system's backdrop visible instead of `backgroundColor`. */
  usesSystemBackdrop: boolean;
  tileStyles: Readonly<Record<TileStyleName, TileStyle>>;
}>;

export type KeyboardGeometry = Readonly<{
  height: number;
  /** Touches that start here are forwarded as raw touch events, unless the panel is visible. */
  touchFrame: Frame;
  /** Parallel to `KeyboardViewModel.keys`. */
  keyFrames: readonly Frame[];
  spaceKeyIndex: number;
  /** Where the system's input mode control goes, gaps included. Absent without a globe key. */
  globe?: Readonly<{ keyIndex: number; touchFrame: Frame }>;
}>;

export type TouchFeedback = Readonly<{
  pressedKeyIndexes: readonly number[];
  /** The enlarged character, drawn above everything else. It takes no touches. */
  preview?: FramedTile;
  /** Of every key's label and icon; below 1 while a drag on Space moves the caret. */
  keyContentOpacity: number;
}>;

/** A horizontally scrolling list. Each tile is as wide as its content and padding. */
export type TileRow = Readonly<{
  frame: Frame;
  /** Space above and below the tiles, inside `frame`. Taps in it reach the tile. */
  insetY: number;
  spacing: number;
  minTileWidth: number;
  /** The content fades out over this width at the trailing edge, and scrolls clear of it. */
  fadeWidth: number;
  tiles: readonly Tile[];
  /** The tile to scroll into view after each update. */
  focusedIndex: number;
  longPressLabel: string;
  longPressDurationMs: number;
}>;

export type CandidateBar = Readonly<{
  /** The raw text and candidates, the next-word suggestions, or the segment editor's segments. */
  row: TileRow;
  /** The grid toggle, the limit banner and the notice. */
  accessories: readonly FramedTile[];
}>;

/** The expanded candidates or the segment editor's options. It replaces the keys. */
export type Panel = Readonly<{
  isVisible: boolean;
  /** A vertically scrolling area. The frames of `cells` are relative to its content. */
  scrollFrame: Frame;
  contentHeight: number;
  /** The area scrolls back to its top when this changes. */
  contentId: string;
  cells: readonly FramedTile[];
  buttons: readonly FramedTile[];
}>;

export type KeyboardViewModel = Readonly<{
  theme: KeyboardTheme;
  geometry: KeyboardGeometry;
  keys: readonly Tile[];
  /** The label of `keys[geometry.spaceKeyIndex]`; separate because it changes with every word. */
  spaceLabel: string;
  feedback: TouchFeedback;
  bar: CandidateBar;
  panel: Panel;
}>;

/**
 * The sections that changed; each replaces the previous one whole. The update that follows an
 * `appear` event has every section.
 */
export type ViewUpdate = Partial<KeyboardViewModel>;
