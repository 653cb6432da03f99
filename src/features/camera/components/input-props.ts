/** For text that must reach the camera exactly as typed. */
export const VERBATIM_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false, autoComplete: 'off' } as const;

export const URL_INPUT_PROPS = { ...VERBATIM_INPUT_PROPS, keyboardType: 'url' } as const;
