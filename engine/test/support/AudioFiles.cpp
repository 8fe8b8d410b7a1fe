#include "support/AudioFiles.h"

#include <algorithm>
#include <cstdio>
#include <cstdlib>
#include <fstream>
#include <sstream>
#include <stdexcept>

#include "codec/Decoder.h"

namespace undertone::test {
namespace {

std::string quoteForShell(const std::string& argument) {
  std::string quoted = "'";
  for (const char character : argument) {
    quoted += character == '\'' ? "'\\''" : std::string(1, character);
  }
  return quoted + "'";
}

void appendLittleEndian(std::string& bytes, uint32_t value, int byteCount) {
  for (int index = 0; index < byteCount; ++index) {
    bytes.push_back(static_cast<char>(value >> (8 * index)));
  }
}

}  // namespace

TemporaryDirectory::TemporaryDirectory() {
  std::string pathTemplate = std::filesystem::temp_directory_path() / "undertone-XXXXXX";
  if (mkdtemp(pathTemplate.data()) == nullptr) {
    throwSystemError(errno, "mkdtemp");
  }
  path_ = pathTemplate;
}

TemporaryDirectory::~TemporaryDirectory() {
  std::error_code ignoredError;
  std::filesystem::remove_all(path_, ignoredError);
}

std::string readBytes(const std::string& path) {
  std::ostringstream bytes;
  bytes << std::ifstream(path, std::ios::binary).rdbuf();
  return bytes.str();
}

void writeBytes(const std::string& path, const std::string& bytes) {
  std::ofstream(path, std::ios::binary) << bytes;
}

std::string corruptBytes(std::string bytes, std::mt19937& random) {
  const size_t headerBytes = std::min<size_t>(bytes.size(), 1000);
  for (const size_t range : {headerBytes, headerBytes, bytes.size(), bytes.size()}) {
    const size_t offset = random() % range;
    bytes[offset] = static_cast<char>(random());
  }
  if (random() % 4 == 0) {
    bytes.resize(random() % bytes.size());
  }
  return bytes;
}

std::string runProgram(const std::vector<std::string>& arguments) {
  std::string command;
  for (const std::string& argument : arguments) {
    command += quoteForShell(argument) + " ";
  }
  FILE* pipe = popen(command.c_str(), "r");
  if (pipe == nullptr) {
    throwSystemError(errno, "popen");
  }
  std::string output;
  char buffer[4096];
  while (const size_t readCount = fread(buffer, 1, sizeof(buffer), pipe)) {
    output.append(buffer, readCount);
  }
  if (pclose(pipe) != 0) {
    throw std::runtime_error("Command failed: " + command);
  }
  return output;
}

std::string runFfmpeg(const std::vector<std::string>& arguments) {
  std::vector<std::string> command = {"ffmpeg", "-nostdin", "-v", "error", "-y"};
  command.insert(command.end(), arguments.begin(), arguments.end());
  return runProgram(command);
}

std::string writeWav(const std::string& path, SignalView signal, int sampleRate) {
  constexpr int kFloatFormatTag = 3;
  std::string bytes = "RIFF";
  appendLittleEndian(bytes, 36 + signal.size_bytes(), 4);
  bytes += "WAVEfmt ";
  appendLittleEndian(bytes, 16, 4);
  appendLittleEndian(bytes, kFloatFormatTag, 2);
  appendLittleEndian(bytes, 2, 2);
  appendLittleEndian(bytes, sampleRate, 4);
  appendLittleEndian(bytes, sampleRate * sizeof(StereoFrame), 4);
  appendLittleEndian(bytes, sizeof(StereoFrame), 2);
  appendLittleEndian(bytes, 32, 2);
  bytes += "data";
  appendLittleEndian(bytes, signal.size_bytes(), 4);
  bytes.append(reinterpret_cast<const char*>(signal.data()), signal.size_bytes());
  writeBytes(path, bytes);
  return path;
}

std::string writeEncodedFile(const std::string& path, SignalView signal, int sampleRate,
                             const std::vector<std::string>& outputOptions) {
  const TemporaryDirectory directory;
  std::vector<std::string> arguments = {
      "-i", writeWav(directory.getPath("input.wav"), signal, sampleRate)};
  arguments.insert(arguments.end(), outputOptions.begin(), outputOptions.end());
  arguments.push_back(path);
  runFfmpeg(arguments);
  return path;
}

Signal decodeFile(const std::string& path) {
  Decoder decoder(openFileForReading(path));
  Signal signal;
  Signal block(4096);
  while (const size_t frameCount = decoder.readFrames(block)) {
    signal.insert(signal.end(), block.begin(), block.begin() + frameCount);
  }
  return signal;
}

}  // namespace undertone::test
