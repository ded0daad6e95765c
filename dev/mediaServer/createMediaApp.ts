import cors from 'cors';
import express, { type Express, static as serveStatic } from 'express';

import { createDeliveryRouter } from './createDeliveryRouter';
import { createObjectRouter } from './createObjectRouter';

const SAMPLE_AUDIO_DIRECTORY = 'dev/samples/audio';

export function createMediaApp(mediaDirectory: string): Express {
  return express()
    .use(cors())
    .get('/health', (_request, response) => response.sendStatus(200))
    .use('/objects', createObjectRouter(mediaDirectory))
    .use('/samples', serveStatic(SAMPLE_AUDIO_DIRECTORY))
    .use('/mail', createDeliveryRouter('to'))
    .use('/pushes', createDeliveryRouter('token'));
}
