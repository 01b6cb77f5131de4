import IconSearch from "@tabler/icons-react-native/IconSearch";
import IconX from "@tabler/icons-react-native/IconX";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "./icon";
import { IconButton } from "./icon-button";
import { Input } from "./input";

export interface SearchInputProps {
  placeholder: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchInput({ placeholder, value, onChange }: SearchInputProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Input
      role="searchbox"
      label={placeholder}
      placeholder={placeholder}
      value={value}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      inputClassName="pl-2"
      leading={
        <View className="pl-3">
          <Icon glyph={IconSearch} color="neutral" />
        </View>
      }
      trailing={
        value !== "" && (
          <IconButton
            icon={IconX}
            label={t("common.clearText")}
            color="neutral"
            onPress={() => onChange("")}
          />
        )
      }
    />
  );
}
