import type { IdentityProvider } from "@dayjar/domain";
import { useEffect, useState, type ReactElement } from "react";
import { View } from "react-native";
import Button from "../../../../components/Button";
import Callout from "../../../../components/Callout";
import Label from "../../../../components/Label";
import { useAttempt } from "../../../../hooks/useAttempt";
import { useWords } from "../../../../i18n";
import { useAppState, useRuntime } from "../../../../store/hooks";
import { selectCurrency } from "../../../../store/selectors";
import { layout } from "../../../../theme";

/** The providers that both this build and the server are configured for. */
function useProviders(): IdentityProvider[] {
	const { services, device } = useRuntime();
	const [providers, setProviders] = useState<IdentityProvider[]>([]);

	useEffect(() => {
		function look(): void {
			Promise.all([services.identity.availableProviders(), device.auth.providers()]).then(
				([onDevice, onServer]) => setProviders(onDevice.filter((each) => onServer.providers.includes(each))),
				() => setProviders([]),
			);
		}
		look();
		return services.onNetworkChange(look);
	}, [services, device]);

	return providers;
}

export default function ProviderButtons(): ReactElement | null {
	const runtime = useRuntime();
	const { t, language } = useWords();
	const { run, failure } = useAttempt();
	const currency = useAppState(selectCurrency);
	const providers = useProviders();
	if (providers.length === 0) return null;

	const signInWith = (provider: IdentityProvider): void =>
		run(async () => {
			const proof = await runtime.services.identity.prove(provider);
			if (proof)
				await runtime.signIn(await runtime.device.auth.social({ ...proof, provider, currency, language }));
		});

	return (
		<View style={layout.tight}>
			<Label size="note" tone="muted" centered>
				{t("account.or")}
			</Label>
			{providers.map((provider) => (
				<Button
					key={provider}
					look="outlined"
					icon={`logo-${provider}`}
					label={t(`account.continueWith.${provider}`)}
					onPress={() => signInWith(provider)}
				/>
			))}
			<Callout hue="red" text={failure} />
		</View>
	);
}
