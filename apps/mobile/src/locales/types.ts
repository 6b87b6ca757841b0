/** A text in English, Russian and Uzbek. Side by side, none can be forgotten. `{{sum, money}}` formats an amount. */
export type Texts = Record<string, readonly [en: string, ru: string, uz: string]>;

/** Russian and Uzbek for each of an area's error codes. The English is the error's own message. */
export type ErrorTexts<Errors> = Record<keyof Errors, readonly [ru: string, uz: string]>;
