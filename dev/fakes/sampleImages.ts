const PORTRAITS = [
  { wall: '#b9c4cc', hood: '#2f3a48', skin: '#c68e63', tiltDegrees: -7 },
  { wall: '#d8c8ab', hood: '#6b2f2f', skin: '#a9714b', tiltDegrees: 6 },
  { wall: '#9fb3a4', hood: '#23272b', skin: '#dcab86', tiltDegrees: -2 },
];

function createSvgUri(content: string): string {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="1280" viewBox="0 0 300 400">${content}</svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg.replace(/\s+/g, ' '))}`;
}

/** A hooded person, seen from below. Consecutive `photoIndex` values differ. */
export function drawIntruderPhoto(photoIndex: number): string {
  const { wall, hood, skin, tiltDegrees } =
    PORTRAITS[photoIndex % PORTRAITS.length];
  return createSvgUri(`
    <radialGradient id="vignette" r=".75">
      <stop offset=".5" stop-opacity="0"/><stop offset="1" stop-opacity=".55"/>
    </radialGradient>
    <rect width="300" height="400" fill="${wall}"/>
    <path d="M0 0h300v52L0 108z" fill="#fff" opacity=".35"/>
    <path d="M196 14l74-10 8 16-76 12z" fill="#fff"/>
    <path d="M0 150l46-8v150H0z" fill="#fff" opacity=".45"/>
    <g transform="rotate(${tiltDegrees} 150 260)">
      <path d="M-20 440c0-110 70-146 170-146s170 36 170 146z" fill="${hood}"/>
      <ellipse cx="150" cy="200" rx="96" ry="120" fill="${hood}"/>
      <ellipse cx="150" cy="206" rx="76" ry="100" opacity=".45"/>
      <ellipse cx="150" cy="214" rx="62" ry="82" fill="${skin}"/>
      <path d="M88 196c-4-86 128-86 124 0-16-34-92-46-124 0z" fill="#1c1512"/>
      <g fill="#fff"><ellipse cx="125" cy="208" rx="12" ry="8"/><ellipse cx="175" cy="208" rx="12" ry="8"/></g>
      <g fill="#1c1512"><circle cx="126" cy="210" r="5.5"/><circle cx="174" cy="210" r="5.5"/></g>
      <g fill="none" stroke="#1c1512" stroke-linecap="round">
        <path d="M110 192q14-10 28-4M162 188q14-6 28 4" stroke-width="4"/>
        <path d="M141 240q9 7 18 0" stroke-width="3" opacity=".4"/>
      </g>
      <ellipse cx="150" cy="265" rx="13" ry="7" fill="#5a2a22"/>
      <path d="M124 318l-4 62M176 318l4 54" stroke="#e8e8e8" stroke-width="4" stroke-linecap="round"/>
    </g>
    <rect width="300" height="400" fill="url(#vignette)"/>`);
}

/** A purchase bill on a table. */
export function drawBillPhoto(): string {
  return createSvgUri(`
    <rect width="300" height="400" fill="#7a5a3e"/>
    <path d="M0 70h300M0 180h300M0 300h300" stroke="#654930" stroke-width="2"/>
    <g transform="rotate(-3 150 200)" font-family="monospace" font-size="10" fill="#26282b">
      <rect x="44" y="34" width="220" height="340" opacity=".35"/>
      <rect x="40" y="28" width="220" height="340" fill="#faf8f2"/>
      <g text-anchor="middle">
        <text x="150" y="66" font-size="17" font-weight="bold">CITY MOBILES</text>
        <text x="150" y="84">14 Station Road, Pune</text>
        <text x="150" y="112" font-weight="bold">TAX INVOICE 20418</text>
      </g>
      <path d="M56 126h188M56 236h188" stroke="#26282b" stroke-dasharray="4 3"/>
      <text x="56" y="150">Smartphone 128 GB</text>
      <text x="56" y="168">IMEI 490154203237518</text>
      <text x="56" y="198">Case</text>
      <text x="56" y="220">GST 18%</text>
      <text x="56" y="260" font-size="13" font-weight="bold">TOTAL</text>
      <g text-anchor="end">
        <text x="244" y="150">15,500</text>
        <text x="244" y="198">500</text>
        <text x="244" y="220">2,880</text>
        <text x="244" y="260" font-size="13" font-weight="bold">18,880</text>
      </g>
      <path d="M76 316h148" stroke="#26282b" stroke-width="40" stroke-dasharray="3 2 1 2 5 1 2 4 1 1"/>
    </g>`);
}
