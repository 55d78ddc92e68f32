import type { AppPage } from './AppPage';

/** A blur copy is this wide, and every clear size of a demo photo that a profile shows is wider. */
const BLUR_COPY_WIDTH = 240;

/** Returns what the photos on the open Profile detail really are, judged by the images that the browser decoded. */
export function listShownVariants(app: AppPage): Promise<string[]> {
  return app.findControl('img', /photo of|படம்$/i).evaluateAll(
    (slides, blurWidth) =>
      slides.map((slide) => {
        const width = slide.querySelector('img')?.naturalWidth;
        if (!width) return 'no image';
        return width === blurWidth ? 'blurred' : 'clear';
      }),
    BLUR_COPY_WIDTH,
  );
}
