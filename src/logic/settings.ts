/** Version of the database schema and of the backup file format. */
export const SCHEMA_VERSION = 1;

export const THEME_SETTINGS = ['system', 'light', 'dark'] as const;
export const TEXT_SCALES = ['sm', 'md', 'lg', 'xl'] as const;
export const WEEK_STARTS = ['mon', 'sun'] as const;
export const LANGUAGE_SETTINGS = ['system', 'en', 'id'] as const;

export type ThemeSetting = (typeof THEME_SETTINGS)[number];
export type TextScale = (typeof TEXT_SCALES)[number];
export type WeekStart = (typeof WEEK_STARTS)[number];
export type LanguageSetting = (typeof LANGUAGE_SETTINGS)[number];
export type Language = Exclude<LanguageSetting, 'system'>;
export type Decimals = 0 | 2;

export interface Currency {
  currencySymbol: string;
  decimals: Decimals;
}

export interface Settings extends Currency {
  theme: ThemeSetting;
  textScale: TextScale;
  weekStart: WeekStart;
  language: LanguageSetting;
}

/** Excludes `decimals`, which changes only together with every stored amount. */
export type SettingsChanges = Partial<Omit<Settings, 'decimals'>>;

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  textScale: 'md',
  currencySymbol: 'Rp',
  decimals: 0,
  weekStart: 'mon',
  language: 'system',
};

export function resolveLanguage(
  setting: LanguageSetting,
  deviceLanguageCode: string | null,
): Language {
  if (setting !== 'system') {
    return setting;
  }
  // Older Android versions report Indonesian with the obsolete ISO 639 code "in".
  return deviceLanguageCode === 'id' || deviceLanguageCode === 'in' ? 'id' : 'en';
}
