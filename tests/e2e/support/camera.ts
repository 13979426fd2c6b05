import { toBuffer } from 'bwip-js/node';

/** Runs in the page: replaces the camera with a canvas, so that the app decodes real video frames. */
export function installCanvasCamera() {
  // A new page starts at about:blank, which has no media devices.
  if (!navigator.mediaDevices) return;
  const canvas = Object.assign(document.createElement('canvas'), { width: 720, height: 720 });
  const context = canvas.getContext('2d');
  const streams = [];
  let image = null;

  function drawFrame() {
    context.fillStyle = image ? 'white' : 'slategray';
    context.fillRect(0, 0, canvas.width, canvas.height);
    if (!image) return;
    const scale = Math.min(1, 680 / Math.max(image.width, image.height));
    const [width, height] = [image.width * scale, image.height * scale];
    context.drawImage(
      image,
      Math.round((canvas.width - width) / 2),
      Math.round((canvas.height - height) / 2),
      width,
      height,
    );
  }

  setInterval(() => streams.some((stream) => stream.active) && drawFrame(), 200);
  navigator.mediaDevices.getUserMedia = async () => {
    streams.push(canvas.captureStream());
    drawFrame();
    return streams.at(-1);
  };
  window.setCameraImage = async (dataUrl) => {
    image = dataUrl && (await createImageBitmap(await (await fetch(dataUrl)).blob()));
    drawFrame();
  };
}

/** Holds a PNG in front of the camera. Null takes it away. */
export async function showImage(page, pngBytes) {
  const dataUrl = pngBytes && `data:image/png;base64,${pngBytes.toString('base64')}`;
  await page.evaluate((url) => window.setCameraImage(url), dataUrl);
}

/** Holds a printed code in front of the camera. `symbology` is a bwip-js name such as `ean13` or `code128`. */
export async function showLabel(page, text, symbology = 'qrcode') {
  await showImage(page, await toBuffer({ bcid: symbology, text, scale: 4, backgroundcolor: 'FFFFFF' }));
}
