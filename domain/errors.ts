/** User-facing messages, keyed by field path (`rating`, `contacts.0.phone`). */
export type FieldMessages = Record<string, string>;

export interface ErrorBody {
  message: string;
  fields?: FieldMessages;
}

interface ValidationIssue {
  path: PropertyKey[];
  message: string;
}

export const VALIDATION_MESSAGE = 'Check the highlighted fields.';

/** Keeps the first message of each field. */
export function toFieldMessages(issues: ValidationIssue[]): FieldMessages {
  const messages: FieldMessages = {};
  for (const issue of issues) {
    messages[issue.path.join('.')] ??= issue.message;
  }
  return messages;
}
