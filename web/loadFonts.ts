import interMedium from '../assets/fonts/web/Inter-Medium.woff2';
import interRegular from '../assets/fonts/web/Inter-Regular.woff2';
import interSemiBold from '../assets/fonts/web/Inter-SemiBold.woff2';
import materialDesignIcons from '../assets/fonts/web/MaterialDesignIcons.woff2';

const FONT_URLS = {
  'Inter-Regular': interRegular,
  'Inter-Medium': interMedium,
  'Inter-SemiBold': interSemiBold,
  MaterialDesignIcons: materialDesignIcons,
};

/** Await it before the first render, so that no text is laid out in a fallback font. */
export async function loadFonts(): Promise<void> {
  await Promise.all(
    Object.entries(FONT_URLS).map(async ([family, url]) => {
      document.fonts.add(await new FontFace(family, `url("${url}")`).load());
    }),
  );
}
