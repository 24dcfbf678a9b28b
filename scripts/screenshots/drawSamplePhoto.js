// A model aircraft and a sheet of white paper on a cutting mat, under a warm lamp.
const AIRCRAFT_PATH =
  'M450 150C478 150 490 220 492 330L830 400C868 410 868 474 830 484L490 530L470 790L570 830C592 842 586 880 562 882H338C314 880 308 842 330 830L430 790L410 530L70 484C32 474 32 410 70 400L408 330C410 220 422 150 450 150Z';

const PHOTO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="1100">
  <defs>
    <pattern id="grid" width="60" height="60" patternUnits="userSpaceOnUse">
      <path d="M60 0H0V60" fill="none" stroke="#6B6E62" stroke-width="3"/>
    </pattern>
    <clipPath id="aircraft"><path d="${AIRCRAFT_PATH}"/></clipPath>
    <filter id="grain">
      <feTurbulence baseFrequency="0.8" seed="4"/>
      <feColorMatrix type="saturate" values="0"/>
    </filter>
  </defs>
  <rect width="900" height="1100" fill="#484C42"/>
  <rect width="900" height="1100" fill="url(#grid)"/>
  <rect x="-40" y="760" width="300" height="380" fill="#EEDCC0" transform="rotate(-8 100 900)"/>
  <path d="${AIRCRAFT_PATH}" opacity="0.35" transform="translate(14 20)"/>
  <g clip-path="url(#aircraft)">
    <rect width="900" height="1100" fill="#96918A"/>
    <path d="M0 380L170 340C140 430 230 450 190 540H0ZM290 320H390C420 400 560 380 600 320L680 350C640 440 560 450 560 560L400 640C380 500 280 460 290 320ZM400 200L520 160V260L400 290ZM400 720L520 680V800L330 900Z" fill="#62663C"/>
    <ellipse cx="450" cy="440" rx="24" ry="62" fill="#2C3338"/>
    <circle cx="750" cy="442" r="34" fill="#A8362A" stroke="#2E3A5C" stroke-width="22"/>
    <circle cx="150" cy="442" r="34" fill="#A8362A" stroke="#2E3A5C" stroke-width="22"/>
  </g>
  <rect width="900" height="1100" filter="url(#grain)" opacity="0.12"/>
</svg>`;

/** Resolves to a PNG, rendered by the page, for the sampler's scenes. */
export async function drawSamplePhoto(page) {
  const svgUrl = `data:image/svg+xml,${encodeURIComponent(PHOTO_SVG)}`;
  const base64 = await page.evaluate(`(async () => {
    const image = new Image();
    image.src = "${svgUrl}";
    await image.decode();
    const canvas = Object.assign(document.createElement('canvas'), { width: image.width, height: image.height });
    canvas.getContext('2d').drawImage(image, 0, 0);
    return canvas.toDataURL().split(',')[1];
  })()`);
  return Buffer.from(base64, 'base64');
}
