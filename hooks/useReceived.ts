import { useEffect, useEffectEvent, useState } from 'react';

import type { Routes } from '@/constants/routes';
import { readReceived, textOfFile, type Received } from '@/formats/received';
import { useServices } from '@/hooks/useApp';
import { useAttempt } from '@/hooks/useAttempt';

/** Reads what was received, once, after the sheet has had a chance to say that it is working. */
export function useReceived(source: Routes['ImportPreview']) {
  const { files } = useServices();
  const [received, setReceived] = useState<Received>();
  const [problem, setProblem] = useState<string>();
  const attempt = useAttempt(setProblem);

  async function read() {
    return readReceived(
      'fileUrl' in source ? textOfFile(await files.open(source.fileUrl)) : source,
    );
  }
  const start = useEffectEvent(() =>
    attempt(read, 'Save it to this device, then choose it under Import.'),
  );
  useEffect(() => void start().then(setReceived), []);

  return { received, problem };
}
