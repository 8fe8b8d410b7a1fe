#pragma once

#include <atomic>
#include <deque>
#include <functional>
#include <utility>

namespace undertone {

// An unbounded lock-free queue of functions from the control thread to the audio thread. The
// control thread allocates and frees them, together with whatever they capture.
class CommandQueue {
 public:
  using Command = std::function<void()>;

  CommandQueue() : lastExecuted_(&nodes_.emplace_back()) {}

  // Control thread.
  void postCommand(Command command) {
    Node& previous = nodes_.back();
    Node& node = nodes_.emplace_back();
    node.command = std::move(command);
    previous.next = &node;
  }

  // Control thread.
  void freeExecutedCommands() {
    const Node* lastExecuted = lastExecuted_;
    while (&nodes_.front() != lastExecuted) {
      nodes_.pop_front();
    }
    nodes_.front().command = nullptr;
  }

  // Audio thread.
  void executeCommands() {
    while (Node* node = lastExecuted_.load()->next) {
      node->command();
      lastExecuted_ = node;
    }
  }

 private:
  struct Node {
    Command command;
    std::atomic<Node*> next = nullptr;
  };

  // A deque keeps its elements in place; the audio thread reaches them only through pointers.
  std::deque<Node> nodes_;
  std::atomic<Node*> lastExecuted_;
};

}  // namespace undertone
