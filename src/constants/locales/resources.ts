import type { Language } from '../languages';
import app from './en/app.json';
import archive from './en/archive.json';
import purchase from './en/purchase.json';
import spreadsheet from './en/spreadsheet.json';

const en = { ...app, archive, purchase, spreadsheet };

export type Translation = typeof en;

export const TRANSLATIONS: Partial<Record<Language, Translation>> = { en };
