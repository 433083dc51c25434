// Draws the icon, the splash mark and the backdrop into assets/images.
import sharp from 'sharp';

import { colours } from '../../theme';

const svg = (width: number, height: number, body: string) =>
  sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${body}</svg>`),
  );

// An estimate sheet inside a camera's framing corners.
const mark = (corners: string, sheet: string, lines: string, scale: number) => `
  <g transform="translate(512 512) scale(${scale})" fill="none" stroke-linecap="round" stroke-linejoin="round">
    <path d="M-330-190v-140h140M190-330h140v140M330 190v140H190M-190 330h-140V190" stroke="${corners}" stroke-width="52"/>
    <rect x="-180" y="-230" width="360" height="460" rx="36" fill="${sheet}"/>
    <path d="M-105-135H105M-105-50H40" stroke="${lines}" stroke-width="38"/>
    <path d="M-90 85l62 62L95 30" stroke="${colours.greenBright}" stroke-width="50"/>
  </g>`;

// Sky, a row of roofs and a lawn, blurred under 30% white.
const street = `
  <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#FBFAFC"/><stop offset=".5" stop-color="#DAD9E4"/></linearGradient>
  <linearGradient id="lawn" x2="0" y2="1"><stop stop-color="#8E9A5B"/><stop offset="1" stop-color="#44531F"/></linearGradient>
  <rect width="195" height="422" fill="url(#sky)"/>
  <path d="M-20 260V185l55-42 55 42 30-5 45-55 55 55v80z" fill="#858A9B"/>
  <path d="M-5 195h80v55H-5zM125 185h70v65h-70z" fill="#B5B1A8"/>
  <rect y="240" width="195" height="182" fill="url(#lawn)"/>
  <path d="M100 240h18l-10 182H35z" fill="#B3AA86" opacity=".6"/>
  <g fill="#55672C"><circle cx="100" cy="222" r="24"/><circle cx="8" cy="270" r="34"/><circle cx="185" cy="305" r="44"/></g>
  <rect width="195" height="422" fill="#FFF" opacity=".3"/>`;

const images = {
  icon: svg(
    1024,
    1024,
    `<rect width="1024" height="1024" fill="${colours.coralBright}"/>${mark(colours.white, colours.white, colours.slate, 1)}`,
  ).removeAlpha(),
  mark: svg(1024, 1024, mark(colours.coralBright, colours.ink, colours.white, 0.62)),
  backdrop: svg(195, 422, street).blur(11),
};

for (const [name, image] of Object.entries(images)) void image.png().toFile(`assets/images/${name}.png`);
