import IconSend2 from "@tabler/icons-react-native/IconSend2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { FieldErrorText } from "@/components/forms/field";
import { IconButton } from "@/components/ui/icon-button";
import { Input } from "@/components/ui/input";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { useMessageComposer } from "@/hooks/messages/use-message-composer";
import { countMessageCharacters, LIMITS, messageBodySchema, type Message } from "@domain";

const COUNTER_THRESHOLD = LIMITS.messageLength * 0.9;

interface ComposerProps {
  channelId: string;
  messages: Message[];
  onSend: () => void;
}

export function Composer({ channelId, messages, onSend }: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const { text, setText, errorMessage, sendDraft } = useMessageComposer(channelId, messages);
  const length = countMessageCharacters(text);
  const validation = messageBodySchema.safeParse(text);
  const validationError = length > 0 ? validation.error?.issues[0] : undefined;

  function sendMessage(): Promise<void> {
    onSend();
    return sendDraft();
  }

  return (
    <View className="gap-2 border-t border-border px-4 py-2">
      {errorMessage !== null && <Notice tone="danger" title={t("messages.notSent")} message={errorMessage} />}
      <View className="flex-row items-end gap-2">
        {/* No `maxLength`: it would silently truncate pasted text. */}
        <Input
          multiline
          label={t("messages.message")}
          placeholder={t("messages.placeholder")}
          value={text}
          onChangeText={setText}
          isInvalid={validationError !== undefined}
          className="flex-1"
          inputClassName="max-h-32 min-h-[46px]"
        />
        <IconButton
          icon={IconSend2}
          label={t("messages.send")}
          color="on-fill"
          isDisabled={!validation.success}
          onPress={sendMessage}
          className="h-12 w-12 bg-success-fill"
        />
      </View>
      {length >= COUNTER_THRESHOLD && (
        <View className="flex-row gap-2">
          <View className="flex-1">
            <FieldErrorText error={validationError} />
          </View>
          <Text variant="small" color={validationError ? "danger" : "neutral"}>
            {t("messages.counter", { length, limit: LIMITS.messageLength })}
          </Text>
        </View>
      )}
    </View>
  );
}
