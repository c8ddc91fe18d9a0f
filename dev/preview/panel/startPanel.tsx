import {type JSX, useEffect, useRef, useState} from 'react';
import {createRoot} from 'react-dom/client';
import {type PreviewControls, READY_EVENT} from '../controls';
import {Panel} from './Panel';

function Workbench(): JSX.Element {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [controls, setControls] = useState<PreviewControls>();

  useEffect(() => {
    const readControls = (): void =>
      setControls(frameRef.current?.contentWindow?.morral);
    window.addEventListener(READY_EVENT, readControls);
    return () => window.removeEventListener(READY_EVENT, readControls);
  }, []);

  return (
    <div className="workbench">
      <iframe ref={frameRef} title="Morral" src={location.pathname} />
      {controls ? <Panel controls={controls} /> : <div className="panel" />}
    </div>
  );
}

export function startPanel(container: HTMLElement): void {
  createRoot(container).render(<Workbench />);
}
