import { z } from 'zod';

const environmentSchema = z.object({
  EXPO_PUBLIC_SERVER_URL: z.url(),
  EXPO_PUBLIC_IOS_STORE_URL: z.url(),
  EXPO_PUBLIC_ANDROID_STORE_URL: z.url(),
  EXPO_PUBLIC_FEEDBACK_EMAIL: z.email(),
});

export function readEnvironment(): z.infer<typeof environmentSchema> {
  // The bundler inlines a variable only where it is read as `process.env.NAME`.
  const result = environmentSchema.safeParse({
    EXPO_PUBLIC_SERVER_URL: process.env.EXPO_PUBLIC_SERVER_URL,
    EXPO_PUBLIC_IOS_STORE_URL: process.env.EXPO_PUBLIC_IOS_STORE_URL,
    EXPO_PUBLIC_ANDROID_STORE_URL: process.env.EXPO_PUBLIC_ANDROID_STORE_URL,
    EXPO_PUBLIC_FEEDBACK_EMAIL: process.env.EXPO_PUBLIC_FEEDBACK_EMAIL,
  });
  if (!result.success) {
    throw new Error(
      `Invalid build configuration; see .env.example\n${z.prettifyError(result.error)}`,
    );
  }
  return result.data;
}
