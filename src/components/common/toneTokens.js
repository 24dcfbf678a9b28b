export const TONE_TOKENS = {
  neutral: { background: 'fill', foreground: 'text' },
  success: { background: 'successFill', foreground: 'success' },
  warning: { background: 'warningFill', foreground: 'warning' },
  danger: { background: 'dangerFill', foreground: 'danger' },
};
