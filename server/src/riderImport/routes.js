import { promisify } from 'node:util';
import { columnMappingSchema, DISPATCH_ROLES, formatCount, LIMITS } from '@ridebell/domain';
import multer from 'multer';
import { z } from 'zod';
import { requireRole } from '../access/middleware.js';
import { createFieldError, HttpError } from '../http/errors.js';
import { parseInput, parseQueryFlag } from '../http/parseInput.js';
import { createRouter } from '../http/router.js';
import { createFileSizeError } from './fileErrors.js';
import { importRiders } from './importRiders.js';

const formSchema = z.object({ columnMapping: columnMappingSchema.nullable() });
const parseMultipartBody = promisify(
  multer({ limits: { fileSize: LIMITS.importFileBytes, files: 1, fields: 5 } }).single('file'),
);

function parseColumnMapping(json) {
  let columnMapping;
  try {
    columnMapping = json ? JSON.parse(json) : null;
  } catch {
    throw createFieldError(400, 'invalid_input', 'columnMapping', 'columnMapping must be JSON');
  }
  return parseInput(formSchema, { columnMapping }).columnMapping;
}

async function receiveUpload(request, response) {
  try {
    await parseMultipartBody(request, response);
  } catch (error) {
    if (error.code === 'LIMIT_FILE_SIZE') throw createFileSizeError();
    throw new HttpError(400, 'malformed_request', `The upload is invalid: ${error.message}.`);
  }
  if (!request.file) {
    throw createFieldError(400, 'invalid_input', 'file', 'Choose a file to import');
  }
  return {
    bytes: request.file.buffer,
    columnMapping: parseColumnMapping(request.body.columnMapping),
  };
}

function formatRefusalMessage({ rowErrors: [firstError], rowErrorCount }) {
  return `Nothing was imported: the file has ${formatCount(rowErrorCount, 'problem')}. Row ${firstError.row}: ${firstError.message}.`;
}

export function createRiderImportRouter(context) {
  return createRouter().post(
    '/organizations/:orgId/riders/import',
    requireRole(context, DISPATCH_ROLES),
    async (request, response) => {
      const isDryRun = parseQueryFlag(request, 'dryRun');
      const upload = await receiveUpload(request, response);
      const report = await importRiders(context, request.actor.organization, {
        ...upload,
        isDryRun,
      });
      if (isDryRun || report.rowErrorCount === 0) {
        response.json(report);
        return;
      }
      response
        .status(422)
        .json({ code: 'row_errors', message: formatRefusalMessage(report), ...report });
    },
  );
}
