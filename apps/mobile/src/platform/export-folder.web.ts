import type { ExportFolder } from './export-folder';

export const exportFolder: ExportFolder | null = null;
