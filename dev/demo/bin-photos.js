import { storePhoto } from '@curbloop/server/modules/media';
import sharp from 'sharp';

const SCENES = [
  { wall: '#d9cdb8', bins: ['#2f6b45', '#2563a8'] },
  { wall: '#b9c7d1', bins: ['#3b4148', '#2f6b45'] },
  { wall: '#c99a82', bins: ['#2563a8', '#3b4148'] },
];

const GRIME = `
  <g fill="#5b4222" opacity=".75" filter="url(#soft)">
    <path d="M14 30h146l-3 34-22-8-10 58-14-50-30 12-8 70-14-76-41 6z"/>
    <ellipse cx="86" cy="226" rx="56" ry="20"/>
    <circle cx="122" cy="160" r="17"/><circle cx="48" cy="168" r="11"/>
  </g>`;

const SHINE = `
  <path d="M34 44h14l12 180h-9z" fill="#fff" opacity=".35"/>
  <path d="M132 58l5 15 15 5-15 5-5 15-5-15-15-5 15-5z" fill="#fff"/>`;

const drawBin = (colour, index, isClean) => `
  <g transform="translate(${128 + index * 210} 160)">
    <ellipse cx="87" cy="258" rx="92" ry="12" opacity=".2"/>
    <rect x="14" y="206" width="22" height="52" rx="9" fill="#1c1c1c"/>
    <rect x="138" y="206" width="22" height="52" rx="9" fill="#1c1c1c"/>
    <path d="M10 24h154l-20 226H30z" fill="${colour}"/>
    <path d="M10 24h154l-1 14H11z" opacity=".25"/>
    <rect x="60" y="-10" width="54" height="18" rx="7" fill="${colour}"/>
    <rect width="174" height="28" rx="10" fill="${colour}"/>
    ${isClean ? SHINE : GRIME}
  </g>`;

const drawScene = ({ wall, bins }, isClean) => `
  <svg xmlns="http://www.w3.org/2000/svg" width="640" height="480">
    <filter id="soft"><feGaussianBlur stdDeviation="4"/></filter>
    <pattern id="siding" width="640" height="36" patternUnits="userSpaceOnUse">
      <rect width="640" height="36" fill="${wall}"/>
      <rect y="33" width="640" height="3" opacity=".12"/>
    </pattern>
    <rect width="640" height="340" fill="url(#siding)"/>
    <g fill="#4f8a4a">
      <circle cx="30" cy="290" r="84"/><circle cx="618" cy="300" r="74"/>
    </g>
    <rect y="330" width="640" height="150" fill="#b7b9b6"/>
    <ellipse cx="320" cy="424" rx="250" ry="30" fill="#7f93a0"
      opacity="${isClean ? 0.55 : 0}"/>
    ${bins.map((colour, index) => drawBin(colour, index, isClean)).join('')}
  </svg>`;

const store = async (ctx, svg) =>
  storePhoto(ctx, await sharp(Buffer.from(svg)).jpeg().toBuffer());

/** Draws and stores a few pairs of photos, and gives their `{before, after}` paths. */
export async function storeBinPhotos(ctx) {
  const pairs = [];

  for (const scene of SCENES) {
    pairs.push({
      before: await store(ctx, drawScene(scene, false)),
      after: await store(ctx, drawScene(scene, true)),
    });
  }

  return pairs;
}
