const DROP_PATH = 'M12 2.5C9 7 5.5 10.5 5.5 15a6.5 6.5 0 0 0 13 0c0-4.5-3.5-8-6.5-12.5z';

export const DROP_ICON = `<svg class="icon" viewBox="0 0 24 24"><path d="${DROP_PATH}" fill="currentColor"/></svg>`;

export const CROSSED_DROP_ICON = `<svg class="icon" viewBox="-4 -4 32 32" fill="none" stroke="currentColor" stroke-width="2.2"><circle cx="12" cy="12" r="14.5"/><path d="${DROP_PATH}" stroke-width="1.6" stroke-linejoin="round"/><path d="M2 2l20 20"/></svg>`;
