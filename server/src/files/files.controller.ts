import {Controller, Get, HttpCode, Param, Put, Req, Res} from '@nestjs/common';
import {
  ApiNoContentResponse,
  ApiOkResponse,
  ApiOperation,
} from '@nestjs/swagger';
import type {Request, Response} from 'express';
import {z} from 'zod';
import {
  ApiSessionErrors,
  CurrentSession,
  type Session,
} from '../auth/session.decorators.js';
import {MAX_FILE_BYTES} from '../config/limits.js';
import {ApiErrors} from '../http/api-errors.decorator.js';
import {
  AcceptsBinary,
  BINARY_MEDIA_TYPE,
  BINARY_SCHEMA,
} from '../http/body.decorators.js';
import {uuidSchema} from '../http/validation.js';
import {FilesService} from './files.service.js';

const fileParamsSchema = z.object({remoteKey: uuidSchema});

type FileParams = z.infer<typeof fileParamsSchema>;

@Controller('files/:remoteKey')
@ApiSessionErrors()
export class FilesController {
  constructor(private readonly filesService: FilesService) {}

  @Get()
  @ApiOperation({summary: 'Download an encrypted file'})
  @ApiOkResponse({content: {[BINARY_MEDIA_TYPE]: {schema: BINARY_SCHEMA}}})
  @ApiErrors('invalid_request', 'file_not_found')
  async getFile(
    @CurrentSession() {userId}: Session,
    @Param({schema: fileParamsSchema}) {remoteKey}: FileParams,
    @Res() response: Response,
  ): Promise<void> {
    const content = await this.filesService.getFile(userId, remoteKey);
    response.type(BINARY_MEDIA_TYPE).send(content);
  }

  @Put()
  @HttpCode(204)
  @AcceptsBinary({maxBytes: MAX_FILE_BYTES, errorCode: 'file_too_large'})
  @ApiOperation({
    summary: 'Upload an encrypted file',
    description:
      `Accepts 1 to ${MAX_FILE_BYTES} bytes. Files are immutable: a repeated ` +
      'upload succeeds, even on a full account, and keeps the stored content.',
  })
  @ApiNoContentResponse({description: 'The file is stored.'})
  @ApiErrors('storage_full')
  putFile(
    @CurrentSession() {userId}: Session,
    @Param({schema: fileParamsSchema}) {remoteKey}: FileParams,
    @Req() request: Request,
  ): Promise<void> {
    return this.filesService.putFile(userId, remoteKey, request.body);
  }
}
