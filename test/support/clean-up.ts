import { afterAll } from 'vitest';
import { removeTempFolders } from './temp-folder';

afterAll(removeTempFolders);
