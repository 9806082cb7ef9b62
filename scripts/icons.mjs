// Draws every icon of both native projects from the two SVGs in assets/icon/.
import {chromium} from '@playwright/test';
import {readFileSync} from 'node:fs';
import {fileURLToPath} from 'node:url';

const ACCENT = '#0B7468';
const IOS = 'ios/Sheaf/Images.xcassets';
const ANDROID = 'android/app/src/main/res';
const DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

const TILE = {ground: ACCENT, corner: '22%'};
// A launcher shows the middle 72 of an adaptive icon's 108 dp, at most.
const ADAPTIVE = {zoom: 68 / 108};

const ICONS = [
  [`${IOS}/AppIcon.appiconset/light.png`, 1024, {ground: ACCENT}],
  [`${IOS}/AppIcon.appiconset/dark.png`, 1024, {}],
  [
    `${IOS}/AppIcon.appiconset/tinted.png`,
    1024,
    {art: 'silhouette', ground: 'black'},
  ],
  ...[2, 3].map(scale => [
    `${IOS}/LaunchIcon.imageset/icon@${scale}x.png`,
    96 * scale,
    TILE,
  ]),
  ...Object.entries(DENSITIES).flatMap(([density, scale]) =>
    [
      ['mipmap', 'ic_launcher', 48, TILE],
      ['mipmap', 'ic_launcher_round', 48, {ground: ACCENT, corner: '50%'}],
      ['mipmap', 'ic_launcher_foreground', 108, ADAPTIVE],
      [
        'mipmap',
        'ic_launcher_monochrome',
        108,
        {...ADAPTIVE, art: 'silhouette'},
      ],
      ['drawable', 'ic_notification', 24, {art: 'silhouette', zoom: 1.36}],
      ['drawable', 'launch_icon', 96, TILE],
    ].map(([kind, name, dp, look]) => [
      `${ANDROID}/${kind}-${density}/${name}.png`,
      dp * scale,
      look,
    ]),
  ),
];

function inProject(file) {
  return fileURLToPath(new URL(`../${file}`, import.meta.url));
}

function html({art = 'sheaf', ground = 'none', corner = '0', zoom = 1}) {
  const svg = readFileSync(inProject(`assets/icon/${art}.svg`), 'utf8');
  return `<style>
    div {position: fixed; inset: 0; background: ${ground}; border-radius: ${corner}}
    svg {display: block; scale: ${zoom}}
  </style><div>${svg}</div>`;
}

const browser = await chromium.launch({executablePath: process.argv[2]});
const page = await browser.newPage();
for (const [file, size, look] of ICONS) {
  await page.setViewportSize({width: size, height: size});
  await page.setContent(html(look));
  await page.screenshot({path: inProject(file), omitBackground: true});
}
await browser.close();
