export { default as Drawing } from './SkiaDrawing';
