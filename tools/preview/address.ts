export const PREVIEW_FOLDER = 'dist/web';
export const PREVIEW_URL = `http://127.0.0.1:${process.env.PREVIEW_PORT ?? 8123}`;
