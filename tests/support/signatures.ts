import { encodeStrokes } from '@/domain/signatures/strokes';

export const TEST_SIGNATURE_POINTS = encodeStrokes([
  [
    { x: 20, y: 120 },
    { x: 90, y: 30 },
    { x: 300, y: 110 },
  ],
]);

/** Returns the `signTransferLines` payload by which `userId` accepts and rejects these lines. */
export function createSigningPayload(userId, acceptedLines, rejectedLines = [], reasonCode = 'wrong_tool') {
  return {
    userId,
    points: TEST_SIGNATURE_POINTS,
    acceptance: acceptedLines.length > 0 ? { lineIds: acceptedLines.map((line) => line.id) } : null,
    rejections: rejectedLines.map((line) => ({ lineIds: [line.id], reasonCode })),
  };
}
