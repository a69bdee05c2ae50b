import { DocumentScreen } from '../../components/data/DocumentScreen';
import { QuoteBoard } from '../../components/quotes/QuoteBoard';
import type { ScreenProps } from '../../navigation/routes';
import { getRequestSource } from '../../services/sources/requestSources';

export function QuoteBoardScreen({ route }: ScreenProps<'QuoteBoard'>) {
  return (
    <DocumentScreen
      source={getRequestSource(route.params.requestId)}
      title="Quotes"
      missingTitle="We can’t find this request"
    >
      {(request) => <QuoteBoard request={request} />}
    </DocumentScreen>
  );
}
