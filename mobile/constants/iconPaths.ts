function drawCircle(centerX: number, centerY: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${centerX - radius} ${centerY}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
}

export const HEXAGON_PATH = 'M12 2l8.66 5v10L12 22l-8.66-5V7z';

const PAGE_PATH = 'M6 3h8l5 5v13H6zM14 3v5h5';
const BELL_PATH = 'M4 17h16l-2-3v-4a6 6 0 0 0-12 0v4zM10 20h4';

/** Hairline outlines on a 24 by 24 grid. */
export const ICON_PATHS = {
  archive: 'M3 4h18v4H3zM5 8v12h14V8M10 12h4',
  arrowDown: 'M12 4v16M6 14l6 6 6-6',
  arrowUp: 'M12 20V4M6 10l6-6 6 6',
  back: 'M24 12H0.5M4.5 8l-4 4 4 4',
  bell: BELL_PATH,
  bellOff: `${BELL_PATH}M3 3l18 18`,
  block: `${drawCircle(12, 12, 9)}M5.6 5.6l12.8 12.8`,
  briefcase: 'M3 8h18v12H3zM9 8V4h6v4M3 13h18',
  calendar: 'M3 5h18v16H3zM3 10h18M8 2v5M16 2v5',
  camera: `M3 7h4l2-3h6l2 3h4v13H3z${drawCircle(12, 13, 4)}`,
  card: 'M2 5h20v14H2zM2 10h20M6 15h4',
  chat: 'M3 4h18v13H9l-4 4v-4H3z',
  check: 'M4 13l5 5L20 6',
  chevronDown: 'M6 9l6 6 6-6',
  chevronLeft: 'M15 6l-6 6 6 6',
  chevronRight: 'M9 6l6 6-6 6',
  clock: `${drawCircle(12, 12, 9)}M12 7v5l3 2`,
  close: 'M5 5l14 14M19 5L5 19',
  copy: 'M8 8h12v13H8zM16 8V3H4v13h4',
  document: `${PAGE_PATH}M9 13h7M9 17h7`,
  download: 'M12 3v12M7 10l5 5 5-5M4 17v4h16v-4',
  edit: 'M4 20l1-5L16 4l4 4L9 19zM14 6l4 4',
  file: PAGE_PATH,
  flag: 'M5 22V3M5 4h14l-3 4.5 3 4.5H5',
  forward: 'M0 12h23.5M19.5 8l4 4-4 4',
  globe: `${drawCircle(12, 12, 9)}M3 12h18M12 3c-5 5-5 13 0 18M12 3c5 5 5 13 0 18`,
  hexagon: HEXAGON_PATH,
  hourglass: 'M6 3h12M6 21h12M7 3v4l10 10v4M17 3v4L7 17v4',
  image: `M3 4h18v16H3zM3 17l6-6 5 5 3-3 4 4${drawCircle(16, 8.5, 1.5)}`,
  link: 'M14 4h6v6M20 4l-9 9M18 14v6H4V6h6',
  list: 'M9 6h12M9 12h12M9 18h12M3 5h2v2H3zM3 11h2v2H3zM3 17h2v2H3z',
  lock: 'M5 11h14v10H5zM8 11V7a4 4 0 0 1 8 0v4',
  mail: 'M2 5h20v14H2zM2 5l10 8 10-8',
  minus: 'M4 12h16',
  more: drawCircle(6, 12, 1) + drawCircle(12, 12, 1) + drawCircle(18, 12, 1),
  navigate: 'M21 3L3 11l8 2 2 8z',
  people: `${drawCircle(9, 8, 3.5)}M2 20a7 6 0 0 1 14 0M15 4.6a3.5 3.5 0 0 1 0 6.8M18 14.6a7 6 0 0 1 4 5.4`,
  person: `${drawCircle(12, 8, 4)}M4 21a8 6.5 0 0 1 16 0`,
  phone: 'M4 3h4l2 5-2.5 2a13 13 0 0 0 6.5 6.5l2-2.5 5 2v4l-1 1C11 21 3 13 3 4z',
  pin: `M12 22C8 17 5 13 5 9a7 7 0 0 1 14 0c0 4-3 8-7 13z${drawCircle(12, 9, 2.5)}`,
  plus: 'M12 4v16M4 12h16',
  repeat: 'M4 11V7h16M17 4l3 3-3 3M20 13v4H4M7 14l-3 3 3 3',
  reply: 'M9 5L3 11l6 6M3 11h11a7 7 0 0 1 7 7',
  search: `${drawCircle(10, 10, 6)}M14.5 14.5L21 21`,
  send: 'M3 12h18M15 6l6 6-6 6',
  settings: 'M3 8h18M3 16h18M15 5v6M9 13v6',
  share: 'M12 15V3M8 7l4-4 4 4M7 11H4v10h16V11h-3',
  signOut: 'M10 3H4v18h6M9 12h12M17 8l4 4-4 4',
  sort: 'M4 6h16M4 12h11M4 18h6',
  today: `${HEXAGON_PATH}M12 7v5l3 2`,
  trash: 'M4 6h16M9 6V3h6v3M6 6l1 15h10l1-15M10 10v7M14 10v7',
  upload: 'M12 15V3M7 8l5-5 5 5M4 17v4h16v-4',
  warning: 'M12 3l10 18H2zM12 10v5M12 17.5v1',
};

export type IconName = keyof typeof ICON_PATHS;
