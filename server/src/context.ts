import type { Logger } from 'pino';
import { systemClock, type Clock } from './adapters/clock.ts';
import { DiskMediaStore, type MediaStore } from './adapters/DiskMediaStore.ts';
import { HttpArticleFetcher, type ArticleFetcher } from './adapters/HttpArticleFetcher.ts';
import { unavailablePurchaseVerifier, type PurchaseVerifier } from './adapters/purchaseVerifier.ts';
import { SmtpMailer, type Mailer } from './adapters/SmtpMailer.ts';
import type { Config } from './config.ts';
import { ExtractiveContentGenerator } from './content/extractive/ExtractiveContentGenerator.ts';
import { LlmContentGenerator } from './content/llm/LlmContentGenerator.ts';
import type { ContentGenerator } from './content/types.ts';
import { createDatabaseConnection, type DatabaseConnection } from './db/connection.ts';
import { ThreadedDocumentExtractor } from './extraction/ThreadedDocumentExtractor.ts';
import type { DocumentExtractor } from './extraction/types.ts';
import { createLogger } from './logger.ts';
import { FliteSpeechSynthesizer } from './speech/FliteSpeechSynthesizer.ts';
import { HttpSpeechSynthesizer } from './speech/HttpSpeechSynthesizer.ts';
import type { SpeechSynthesizer } from './speech/types.ts';

export interface AppContext extends DatabaseConnection {
  config: Config;
  logger: Logger;
  clock: Clock;
  mailer: Mailer;
  mediaStore: MediaStore;
  articleFetcher: ArticleFetcher;
  documentExtractor: DocumentExtractor;
  contentGenerator: ContentGenerator;
  speechSynthesizer: SpeechSynthesizer;
  purchaseVerifier: PurchaseVerifier;
  /** The browser origins that may call the API. The phone app needs none. */
  corsOrigins: RegExp[];
  /** The base of the links in a response to a request whose Host header is `requestHost`. */
  getPublicUrl(requestHost: string): string;
}

function createContentGenerator(config: Config): ContentGenerator {
  if (!config.LLM_BASE_URL || !config.LLM_MODEL) return new ExtractiveContentGenerator();
  return new LlmContentGenerator({
    baseUrl: config.LLM_BASE_URL,
    model: config.LLM_MODEL,
    apiKey: config.LLM_API_KEY,
  });
}

function createSpeechSynthesizer(config: Config): SpeechSynthesizer {
  if (!config.TTS_BASE_URL) return new FliteSpeechSynthesizer();
  return new HttpSpeechSynthesizer({
    baseUrl: config.TTS_BASE_URL,
    model: config.TTS_MODEL,
    apiKey: config.TTS_API_KEY,
    voiceA: config.TTS_VOICE_A,
    voiceB: config.TTS_VOICE_B,
  });
}

/** Opens no connection and starts no thread: each dependency does so on first use. */
export function createContext(config: Config, overrides: Partial<AppContext> = {}): AppContext {
  const logger = overrides.logger ?? createLogger();
  return {
    ...createDatabaseConnection(config.DATABASE_URL, logger),
    config,
    logger,
    clock: systemClock,
    mailer: new SmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    mediaStore: new DiskMediaStore(config.MEDIA_DIRECTORY),
    articleFetcher: new HttpArticleFetcher(),
    documentExtractor: new ThreadedDocumentExtractor(),
    contentGenerator: createContentGenerator(config),
    speechSynthesizer: createSpeechSynthesizer(config),
    purchaseVerifier: unavailablePurchaseVerifier,
    corsOrigins: [],
    getPublicUrl: () => config.PUBLIC_URL,
    ...overrides,
  };
}

/** For a process that runs a worker, so that its first learner does not wait for threads to start. */
export async function warmUpPipeline(context: AppContext): Promise<void> {
  await Promise.all([
    context.documentExtractor.warmUp?.(),
    context.contentGenerator.warmUp?.(),
    context.speechSynthesizer.warmUp?.(),
  ]);
}

export async function closeContext(context: AppContext): Promise<void> {
  await Promise.all([
    context.documentExtractor.close(),
    context.contentGenerator.close(),
    context.speechSynthesizer.close(),
    context.pool.end(),
  ]);
}
