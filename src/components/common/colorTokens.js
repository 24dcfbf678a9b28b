// Pairs of theme tokens, by the `tone` of a message and the `variant` of a button.
export const TONE_TOKENS = {
  neutral: { background: 'fill', foreground: 'text' },
  success: { background: 'successFill', foreground: 'success' },
  warning: { background: 'warningFill', foreground: 'warning' },
  danger: { background: 'dangerFill', foreground: 'danger' },
};

export const BUTTON_TOKENS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: TONE_TOKENS.neutral,
  danger: TONE_TOKENS.danger,
  plain: { foreground: 'text' },
};
