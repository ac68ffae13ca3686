export const TEXT_FIELDS = [
  "title",
  "description",
  "condition",
  "dimensions",
  "location",
  "consigner",
] as const;
export type TextField = (typeof TEXT_FIELDS)[number];

export type DictatedFields = Partial<Record<TextField, string>> & {
  quantity?: number;
  estimateLow?: string;
  estimateHigh?: string;
  startingBid?: string;
  reserve?: string;
};

/** The second reading of an ambiguous phrase. */
export type Alternative =
  | {
      type: "renumber";
      lotNumber: string;
      /** Words that move from the lot number to the start of the title. */
      addedPrefix?: string;
      /** Words that move from the start of the title to the lot number. */
      removedPrefix?: string;
    }
  | {
      type: "join";
      /** The words that were parsed as a command. */
      commandText: string;
      /** Defaults to the preceding row. */
      targetRowId?: number;
    };

/** Without a `question`, one is derived from the alternative. */
export type Doubt =
  | { question: string; alternative?: Alternative; affectsNumbering?: true }
  | { question?: undefined; alternative: Alternative };

export type Command = { doubt?: Doubt } & (
  | { type: "lot"; lotNumber: string }
  | { type: "field"; field: TextField }
  | { type: "values"; values: DictatedFields }
  /** `isIncomplete` marks a keyword whose value may be in the next utterance. */
  | { type: "text"; text: string; isIncomplete?: boolean }
  | { type: "next" }
  | { type: "scratch" }
  | { type: "pause" }
);

export type DraftRow = {
  id: number;
  lotNumber: string;
  /** "sequence" follows an explicit number; "provisional" follows the app's. */
  numberSource: "explicit" | "sequence" | "provisional";
  /** The row that was current when this one was opened. */
  previousRowId: number | null;
  fields: DictatedFields;
  doubts: Doubt[];
  clipIds: string[];
  /** Undefined until the user sets the row's checkbox. */
  isSelected?: boolean;
};

export type Cursor = {
  rowId: number | null;
  /** The number of the current row, which outlives that row's removal. */
  lotNumber?: string;
  /** The field that receives text. Null on return to a row that has a title. */
  field: TextField | null;
  nextLotNumber: number;
  isProvisional: boolean;
};

/** The state before one command. `row` is null if the command created it. */
type UndoStep = { cursor: Cursor; rowId: number; row: DraftRow | null };

export type Utterance = { text: string; clipId?: string };

/** The state of a dictation. It is immutable and JSON-serializable. */
export type Dictation = {
  rows: DraftRow[];
  cursor: Cursor;
  lastRowId: number;
  undoSteps: UndoStep[];
  lastCommand: Command | null;
  isPaused: boolean;
  /** Speech during a pause, retained in case "resume" was misrecognized. */
  pausedUtterances: Utterance[];
};
